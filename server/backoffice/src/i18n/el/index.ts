import { actions } from './actions';
import { cases } from './cases';
import { common } from './common';
import { templates } from './templates';

export const el = { ...common, ...cases, actions, templates };
