import { actions } from './actions';
import { cases } from './cases';
import { common } from './common';

export const en = { ...common, ...cases, actions };
