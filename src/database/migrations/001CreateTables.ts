export const CREATE_TABLES = `
CREATE TABLE patients (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  chartNumber TEXT,
  birthDate TEXT,
  sex TEXT NOT NULL,
  notes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  chartNumberKey TEXT UNIQUE,
  searchableText TEXT NOT NULL,
  lastActivityAt TEXT NOT NULL DEFAULT ''
);
CREATE INDEX patientsByActivity ON patients (lastActivityAt DESC, id, searchableText);

CREATE TABLE analyses (
  id TEXT PRIMARY KEY NOT NULL,
  patientId TEXT NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  inputs TEXT NOT NULL,
  results TEXT NOT NULL,
  methodVersion TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX analysesByPatient ON analyses (patientId);

CREATE TABLE mediaFiles (
  id TEXT PRIMARY KEY NOT NULL,
  patientId TEXT NOT NULL REFERENCES patients (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  displayName TEXT NOT NULL,
  path TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  sliceCount INTEGER,
  status TEXT NOT NULL,
  error TEXT,
  details TEXT NOT NULL,
  importedAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX mediaFilesByPatient ON mediaFiles (patientId);

CREATE TABLE measurements (
  id TEXT PRIMARY KEY NOT NULL,
  fileId TEXT NOT NULL REFERENCES mediaFiles (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  pointA TEXT NOT NULL CHECK (json_array_length(pointA) = 3),
  pointB TEXT NOT NULL CHECK (json_array_length(pointB) = 3),
  distanceMm REAL NOT NULL,
  plane TEXT NOT NULL,
  fieldId TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX measurementsByFile ON measurements (fileId);
`;
