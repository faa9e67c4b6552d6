import { calculateBolton } from '@/domain/analysis/calculateBolton';
import { calculateMoyers, moyersInputsSchema } from '@/domain/analysis/calculateMoyers';
import { calculateWolford } from '@/domain/analysis/calculateWolford';
import { parseLength } from '@/domain/analysis/lengthEntry';
import { calculateAge } from '@/domain/patient/calendarDate';
import { getChartNumberKey } from '@/domain/patient/chartNumber';
import { patientFormSchema } from '@/domain/patient/patientForm';
import { foldText, splitByMatches } from '@/domain/patient/patientSearch';

function validatePatientForm(values: unknown) {
  const { data, error } = patientFormSchema.safeParse(values);
  return data ?? error.issues.map(({ message }) => message);
}

const FUNCTIONS = {
  calculateAge,
  calculateBolton,
  calculateMoyers: (inputs: unknown) => calculateMoyers(moyersInputsSchema.parse(inputs)),
  calculateWolford,
  foldText,
  getChartNumberKey,
  parseLength,
  splitByMatches,
  validatePatientForm,
};

export function callWithEach(functionName: keyof typeof FUNCTIONS, argumentLists: unknown[][]) {
  return argumentLists.map((args) => FUNCTIONS[functionName](...args));
}
