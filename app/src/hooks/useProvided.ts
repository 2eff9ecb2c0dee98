import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('A hook was used outside its provider.');
  return value;
}
