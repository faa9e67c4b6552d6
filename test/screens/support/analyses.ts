import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { buildPatient } from '../../builders/records';

export const PATIENT = buildPatient();

export function renderPatientDetail(analyses = [], options = {}) {
  return renderApp({
    records: { patients: [PATIENT], analyses },
    href: `/patients/${PATIENT.id}`,
    ...options,
  });
}

export async function renderAnalysisForm(type: string, { analyses = [], ...options } = {}) {
  const href = `/analyses/new?type=${type}&patientId=${PATIENT.id}`;
  const dependencies = await renderPatientDetail(analyses, { href, ...options });
  await screen.findByLabelText('Tooth 42');
  return dependencies;
}

export function pressKeys(digits: string) {
  for (const digit of digits) fireEvent.press(screen.getByLabelText(digit));
}

export function findSection(title: string) {
  return screen.findByLabelText(title);
}
