/** A file that leaves the app. The method that receives it may move it out of the FileStore. */
export interface OutgoingFile {
  /** Its path in the FileStore. */
  path: string;
  /** The name that the user sees, from createFileName. */
  fileName: string;
}
