import type {MigrationInterface, QueryRunner} from 'typeorm';

/** Written by hand: TypeORM cannot declare an index's operator class. */
export class AddSearchIndex1799600001000 implements MigrationInterface {
  name = 'AddSearchIndex1799600001000';

  async up(queryRunner: QueryRunner): Promise<void> {
    // Both extensions are trusted, so the database's owner can create them.
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gin');
    await queryRunner.query(
      'CREATE INDEX "search_entry_trigram_index" ON "search_entry" USING gin ("accountId", "text" gin_trgm_ops)',
    );
    await queryRunner.query(
      'CREATE INDEX "search_entry_short_substring_index" ON "search_entry" USING gin ("accountId", "shortSubstringHashes")',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX "search_entry_short_substring_index"');
    await queryRunner.query('DROP INDEX "search_entry_trigram_index"');
  }
}
