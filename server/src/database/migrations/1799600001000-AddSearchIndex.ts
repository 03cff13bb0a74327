import type {MigrationInterface, QueryRunner} from 'typeorm';

/** Written by hand: TypeORM cannot declare an index's operator class or expression. */
export class AddSearchIndex1799600001000 implements MigrationInterface {
  name = 'AddSearchIndex1799600001000';

  async up(queryRunner: QueryRunner): Promise<void> {
    // Both extensions are trusted, so the database's owner can create them.
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gin');
    await queryRunner.query(
      'CREATE INDEX "message_search_index" ON "message" USING gin ("accountId", "searchText" gin_trgm_ops)',
    );
    await queryRunner.query(
      'CREATE INDEX "message_search_characters_index" ON "message" USING gin ("accountId", string_to_array("searchText", NULL))',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX "message_search_characters_index"');
    await queryRunner.query('DROP INDEX "message_search_index"');
  }
}
