import {DataSource} from 'typeorm';

import {createDataSourceOptions} from './data-source-options.js';

const {DATABASE_URL} = process.env;
if (!DATABASE_URL) {
  throw new Error('DATABASE_URL is required');
}

/** The data source of the TypeORM command line. */
export default new DataSource(createDataSourceOptions(DATABASE_URL));
