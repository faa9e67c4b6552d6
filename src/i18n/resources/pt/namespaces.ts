import analyses from './analyses.json';
import backup from './backup.json';
import common from './common.json';
import comparison from './comparison.json';
import dicomViewer from './dicomViewer.json';
import files from './files.json';
import methods from './methods.json';
import modelViewer from './modelViewer.json';
import patients from './patients.json';
import privacy from './privacy.json';
import reconstruction from './reconstruction.json';
import reports from './reports.json';
import settings from './settings.json';
import toothMeasurement from './toothMeasurement.json';
import viewer from './viewer.json';

export const PT_RESOURCES = {
  analyses,
  backup,
  common,
  comparison,
  dicomViewer,
  files,
  methods,
  modelViewer,
  patients,
  privacy,
  reconstruction,
  reports,
  settings,
  toothMeasurement,
  viewer,
};
