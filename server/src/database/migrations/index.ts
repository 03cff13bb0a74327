import {CreateSchema1799600000000} from './1799600000000-CreateSchema.js';
import {AddSearchIndex1799600001000} from './1799600001000-AddSearchIndex.js';

export const MIGRATIONS = [
  CreateSchema1799600000000,
  AddSearchIndex1799600001000,
];
