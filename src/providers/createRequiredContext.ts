import { type Context, createContext, useContext } from 'react';

/** Returns a context, and a hook that reads it and throws when no provider is mounted. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === null) throw new Error(`No provider is mounted for context ${name}`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
