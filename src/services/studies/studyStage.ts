/** In order. An empty stage is skipped. */
export type StudyStage = 'reading' | 'decoding' | 'storing';

/** A ReportProgress with a stage. `fraction` runs from 0 to 1 within each stage. */
export type ReportStage = (stage: StudyStage, fraction: number) => Promise<void>;
