import {CreateSchema1799600000000} from './1799600000000-CreateSchema.js';

export const MIGRATIONS = [CreateSchema1799600000000];
