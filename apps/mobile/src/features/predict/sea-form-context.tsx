import { createContext, type Dispatch, type ReactNode, useReducer } from 'react';

import { useRequiredContext } from '../../services/use-required-context';
import { INITIAL_SEA_FORM, reduceSeaForm, type SeaForm, type SeaFormAction } from './sea-form';

type SeaFormStore = [SeaForm, Dispatch<SeaFormAction>];

const SeaFormContext = createContext<SeaFormStore | null>(null);

export function SeaFormProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useReducer(reduceSeaForm, INITIAL_SEA_FORM);
  return <SeaFormContext value={store}>{children}</SeaFormContext>;
}

export function useSeaForm(): SeaFormStore {
  return useRequiredContext(SeaFormContext, 'SeaFormContext');
}
