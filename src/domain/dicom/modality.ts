const PROJECTION_MODALITIES = ['CR', 'DX', 'IO', 'MG', 'PX', 'RG', 'XC'];

/** Whether images of `modality` are radiographs or photographs rather than slices. */
export function isProjectionModality(modality: string | null): boolean {
  return modality !== null && PROJECTION_MODALITIES.includes(modality);
}
