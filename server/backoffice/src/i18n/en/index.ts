import { actions } from './actions';
import { cases } from './cases';
import { common } from './common';
import { templates } from './templates';

export const en = { ...common, ...cases, actions, templates };
