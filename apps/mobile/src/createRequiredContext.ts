import { createContext, useContext, type Context } from 'react';

/** A context, and a hook that returns its value and throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }

  return [context, useRequiredValue];
}
