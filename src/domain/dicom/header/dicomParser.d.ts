import 'dicom-parser';

// dicom-parser exports this constructor, but its declarations have only the instance type.
declare module 'dicom-parser' {
  export const DataSet: new (
    byteArrayParser: ByteArrayParser,
    byteArray: ByteArray,
    elements: Record<string, Element>,
  ) => DataSet;
}
