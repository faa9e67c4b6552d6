/** Random access to the bytes of one file. */
export interface ByteSource {
  readonly sizeBytes: number;
  /**
   * Returns `byteLength` bytes from `offset`, or fewer at the end of the file. The caller owns the
   * result, whose byteOffset is 0.
   */
  readBytes(offset: number, byteLength: number): Promise<Uint8Array>;
}
