import type { MethodDescription } from './methodDescription';
import { archLengthMethod } from './methods/archLengthMethod';
import { boltonMethod } from './methods/boltonMethod';
import { moyersMethod } from './methods/moyersMethod';
import { wolfordMethod } from './methods/wolfordMethod';

/** Each key is a stored `type`, and the prefix of the method's translation keys. */
const METHODS = {
  moyers: moyersMethod,
  bolton: boltonMethod,
  wolford: wolfordMethod,
  archLength: archLengthMethod,
};

export type AnalysisType = keyof typeof METHODS;

export const ANALYSIS_TYPES = Object.keys(METHODS) as AnalysisType[];

export function isAnalysisType(type: unknown): type is AnalysisType {
  return ANALYSIS_TYPES.some((knownType) => knownType === type);
}

export function getMethod(type: AnalysisType): MethodDescription {
  return METHODS[type];
}
