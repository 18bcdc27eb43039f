import { actions } from './actions';
import { cases } from './cases';
import { common } from './common';

export const el = { ...common, ...cases, actions };
