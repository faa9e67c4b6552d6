import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Vector3 } from '@/domain/math/vector3';
import {
  calculateDistanceMm,
  type Measurement,
  type MeasurementPlane,
} from '@/domain/measurement/measurement';
import type { MeasurementLine } from '@/domain/measurement/measurementLine';

import { useMeasurementListQuery, useSaveMeasurementMutation } from './measurementQueries';
import { type RequestDiscard, useDraftGuard } from './useDraftGuard';

const DRAFT_LINE_ID = 'draft';

/** The one measurement whose points can be placed and dragged. */
interface MeasurementDraft {
  fileId: string;
  plane: MeasurementPlane;
  points: Vector3[];
  /** The saved measurement that the draft shows, and replaces when it is saved. */
  original?: Measurement;
  isChanged: boolean;
}

export interface MeasurementTool {
  savedQuery: UseQueryResult<Measurement[]>;
  draft: MeasurementDraft | null;
  /** The draft and the saved measurements, without the many teeth and spaces of analyses. */
  lines: MeasurementLine[];
  /** Completes a one-point draft on the same plane; otherwise starts a new draft. */
  placePoint: (plane: MeasurementPlane, position: Vector3) => void;
  changeLine: (lineId: string, points: Vector3[]) => void;
  selectMeasurement: (measurement: Measurement) => void;
  discardDraft: () => void;
  /** Discards the draft unless it has both points. */
  discardSinglePoint: () => void;
  /** Guards an action that would lose the draft. */
  requestDiscard: RequestDiscard;
  saveDraft: (label: string) => Promise<void>;
}

function createSavedLine({ id, plane, pointA, pointB }: Measurement): MeasurementLine {
  return { id, plane, points: [pointA, pointB], isActive: false, isEditable: false };
}

/** Follows a rename of the draft's original, and drops the draft when the original is deleted. */
function refreshOriginal(
  draft: MeasurementDraft | null,
  measurements: Measurement[],
): MeasurementDraft | null {
  if (!draft?.original) return draft;
  const original = measurements.find(({ id }) => id === draft.original?.id);
  return original ? { ...draft, original } : null;
}

function getUnsavedDistanceMm(draft: MeasurementDraft | null): number | null {
  if (!draft?.isChanged || draft.points.length < 2) return null;
  return calculateDistanceMm(draft.points[0], draft.points[1]);
}

export function useMeasurementTool(fileId: string): MeasurementTool {
  const savedQuery = useMeasurementListQuery(fileId);
  const saveMutation = useSaveMeasurementMutation();
  const [storedDraft, setDraft] = useState<MeasurementDraft | null>(null);
  const measurements = savedQuery.data ?? [];
  // The draft of a hidden arch returns with its arch, so it is guarded too.
  const isDraftHidden = storedDraft?.fileId !== fileId;
  const draft = isDraftHidden ? null : refreshOriginal(storedDraft, measurements);
  const requestDiscard = useDraftGuard(getUnsavedDistanceMm(isDraftHidden ? storedDraft : draft));

  const lines = measurements
    .filter(({ id, fieldId }) => fieldId === null && id !== draft?.original?.id)
    .map(createSavedLine);
  if (draft) lines.push({ ...draft, id: DRAFT_LINE_ID, isActive: true, isEditable: true });

  function addPoint(plane: MeasurementPlane, position: Vector3): void {
    setDraft((previous) => {
      const isSecondPoint =
        previous?.fileId === fileId && previous.plane === plane && previous.points.length === 1;
      const points = isSecondPoint ? [...previous.points, position] : [position];
      return { fileId, plane, points, isChanged: true };
    });
  }

  return {
    savedQuery,
    draft,
    lines,
    requestDiscard,
    placePoint: (plane, position) => requestDiscard(() => addPoint(plane, position)),
    changeLine: (_lineId, points) =>
      setDraft((previous) => previous && { ...previous, points, isChanged: true }),
    selectMeasurement(original) {
      const { plane, pointA, pointB } = original;
      setDraft({ fileId, plane, points: [pointA, pointB], original, isChanged: false });
    },
    discardDraft: () => setDraft(null),
    discardSinglePoint: () =>
      setDraft((previous) => (previous?.points.length === 1 ? null : previous)),
    async saveDraft(label) {
      if (draft?.points.length !== 2) return;
      const { original, plane } = draft;
      const [pointA, pointB] = draft.points;
      const input = { fileId, fieldId: null, ...original, label, plane, pointA, pointB };
      await saveMutation.mutateAsync(input);
      setDraft(null);
    },
  };
}
