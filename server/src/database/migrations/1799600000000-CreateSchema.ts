import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSchema1799600000000 implements MigrationInterface {
  name = 'CreateSchema1799600000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "account" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "googleSub" text NOT NULL,
                "emailAddress" text NOT NULL,
                "aliasAddresses" text array NOT NULL DEFAULT '{}',
                "displayName" text NOT NULL,
                "timezone" text NOT NULL,
                "encryptedRefreshToken" text NOT NULL,
                "encryptedAccessToken" text,
                "accessTokenExpiresAt" TIMESTAMP WITH TIME ZONE,
                "gmailHistoryId" text,
                "triageLabelIds" jsonb,
                "syncFencingToken" integer NOT NULL DEFAULT '0',
                "lastSyncedAt" TIMESTAMP WITH TIME ZONE,
                "lastScheduledAt" TIMESTAMP WITH TIME ZONE,
                "watchExpiresAt" TIMESTAMP WITH TIME ZONE,
                "nextSuggestionsAt" TIMESTAMP WITH TIME ZONE,
                "nextWatchRenewalAt" TIMESTAMP WITH TIME ZONE,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "setupCompletedAt" TIMESTAMP WITH TIME ZONE,
                "trialStartedAt" TIMESTAMP WITH TIME ZONE,
                "avoidedCount" integer NOT NULL DEFAULT '0',
                "expiryWarnedAt" TIMESTAMP WITH TIME ZONE,
                "lastSeenAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deviceLostAt" TIMESTAMP WITH TIME ZONE,
                "reconnectRequiredAt" TIMESTAMP WITH TIME ZONE,
                "sortingStoppedAt" TIMESTAMP WITH TIME ZONE,
                "labelRemovalRequestedAt" TIMESTAMP WITH TIME ZONE,
                "deletionRequestedAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_54115ee388cdb6d86bb4bf5b2ea" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "account_google_sub_index" ON "account" ("googleSub")
        `);
    await queryRunner.query(`
            CREATE INDEX "account_email_address_index" ON "account" ("emailAddress")
        `);
    await queryRunner.query(`
            CREATE TABLE "session" (
                "tokenHash" text NOT NULL,
                "accountId" uuid NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ff3b5bfd0767bd32942e5ccaad0" PRIMARY KEY ("tokenHash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "session_account_index" ON "session" ("accountId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."import_item_source_enum" AS ENUM('inbox', 'allMail', 'sent')
        `);
    await queryRunner.query(`
            CREATE TABLE "import_item" (
                "sequence" BIGSERIAL NOT NULL,
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "source" "public"."import_item_source_enum" NOT NULL,
                "attemptCount" integer NOT NULL DEFAULT '0',
                "finished" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_0dff98c6653d24440d4f5881a8c" PRIMARY KEY ("sequence")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "import_item_message_index" ON "import_item" ("accountId", "messageId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."import_state_listingsource_enum" AS ENUM('inbox', 'allMail', 'sent')
        `);
    await queryRunner.query(`
            CREATE TABLE "import_state" (
                "accountId" uuid NOT NULL,
                "listingSource" "public"."import_state_listingsource_enum",
                "pageToken" text,
                "listedCount" integer NOT NULL DEFAULT '0',
                "importedCount" integer NOT NULL DEFAULT '0',
                "quotaCharges" jsonb NOT NULL,
                "resumeAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_1b7285eb1db80fb32f47e658323" PRIMARY KEY ("accountId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "import_state_resume_index" ON "import_state" ("resumeAt")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."message_sortedintray_enum" AS ENUM('now', 'daily', 'weekly', 'unsorted')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."message_intray_enum" AS ENUM('now', 'daily', 'weekly', 'unsorted')
        `);
    await queryRunner.query(`
            CREATE TABLE "message" (
                "accountId" uuid NOT NULL,
                "id" text NOT NULL,
                "threadId" text NOT NULL,
                "fromName" text NOT NULL,
                "fromAddress" text NOT NULL,
                "subject" text NOT NULL,
                "snippet" text NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "imported" boolean NOT NULL,
                "receivedLabelIds" text array NOT NULL,
                "toMeOnly" boolean NOT NULL,
                "threadIRepliedTo" boolean NOT NULL,
                "senderIsPriorRecipient" boolean NOT NULL,
                "containsSignInCode" boolean NOT NULL,
                "sortedIntray" "public"."message_sortedintray_enum" NOT NULL,
                "sortedOnArrival" boolean NOT NULL,
                "placedByRuleId" uuid,
                "placedByRuleName" text,
                "intray" "public"."message_intray_enum" NOT NULL,
                "labelled" boolean NOT NULL,
                "unread" boolean NOT NULL,
                "archived" boolean NOT NULL,
                "trashed" boolean NOT NULL,
                "unlisted" boolean NOT NULL DEFAULT false,
                "heldSince" TIMESTAMP WITH TIME ZONE,
                "heldUntil" TIMESTAMP WITH TIME ZONE,
                "inLatestRelease" boolean NOT NULL,
                "gmailLabelIds" text array NOT NULL,
                "version" integer NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c06d1864bd6c33b70a215654835" PRIMARY KEY ("accountId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "message_retention_index" ON "message" ("receivedAt")
            WHERE archived
        `);
    await queryRunner.query(`
            CREATE INDEX "message_count_index" ON "message" ("accountId", "intray", "unread", "heldUntil")
            WHERE NOT archived
                AND NOT trashed
                AND NOT unlisted
        `);
    await queryRunner.query(`
            CREATE INDEX "message_latest_release_index" ON "message" ("accountId", "intray")
            WHERE "inLatestRelease"
        `);
    await queryRunner.query(`
            CREATE INDEX "message_due_index" ON "message" ("heldUntil")
            WHERE "heldUntil" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "message_held_index" ON "message" ("accountId", "heldUntil")
            WHERE "heldUntil" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "message_thread_index" ON "message" ("accountId", "threadId")
        `);
    await queryRunner.query(`
            CREATE INDEX "message_received_at_index" ON "message" ("accountId", "receivedAt", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "message_list_index" ON "message" ("accountId", "intray", "receivedAt", "id")
            WHERE NOT archived
                AND NOT trashed
        `);
    await queryRunner.query(`
            CREATE TABLE "search_entry" (
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "text" text NOT NULL,
                "shortSubstringHashes" smallint array NOT NULL,
                CONSTRAINT "PK_8e1be791fbcb3dca715596f9fd2" PRIMARY KEY ("accountId", "messageId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "push_entry" (
                "id" bigint GENERATED BY DEFAULT AS IDENTITY NOT NULL,
                "accountId" uuid NOT NULL,
                "event" jsonb NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deferred" boolean NOT NULL DEFAULT false,
                "sentAt" TIMESTAMP WITH TIME ZONE,
                "ticketId" text,
                "pushToken" text,
                CONSTRAINT "PK_a1db278bd67d82c2abc30d161ad" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "push_entry_account_index" ON "push_entry" ("accountId")
        `);
    await queryRunner.query(`
            CREATE INDEX "push_entry_unsent_index" ON "push_entry" ("accountId")
            WHERE "sentAt" IS NULL
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."rule_matchmode_enum" AS ENUM('all', 'any')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."rule_targetintray_enum" AS ENUM('now', 'daily', 'weekly')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."rule_origin_enum" AS ENUM('user', 'suggestion', 'correction')
        `);
    await queryRunner.query(`
            CREATE TABLE "rule" (
                "accountId" uuid NOT NULL,
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "matchMode" "public"."rule_matchmode_enum" NOT NULL,
                "conditions" jsonb NOT NULL,
                "targetIntray" "public"."rule_targetintray_enum" NOT NULL,
                "position" integer NOT NULL,
                "enabled" boolean NOT NULL,
                "origin" "public"."rule_origin_enum" NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ae5f07cbeb8ec667de51c01cc05" PRIMARY KEY ("accountId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "rule_name_index" ON "rule" ("accountId", "name")
        `);
    await queryRunner.query(`
            CREATE TABLE "send_attempt" (
                "accountId" uuid NOT NULL,
                "idempotencyKey" text NOT NULL,
                "sendId" uuid NOT NULL,
                "requestHash" text NOT NULL,
                "startedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "sentMessage" jsonb,
                "checkedMessageIds" text array NOT NULL,
                CONSTRAINT "PK_d71fc1d8e2191526248d291f0c9" PRIMARY KEY ("accountId", "idempotencyKey")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "send_attempt_started_at_index" ON "send_attempt" ("startedAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "correspondent" (
                "accountId" uuid NOT NULL,
                "address" text NOT NULL,
                "name" text NOT NULL,
                "firstSentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "lastSentAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_d565bad07d06d6d6372af7cbc8b" PRIMARY KEY ("accountId", "address")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sent_message" (
                "accountId" uuid NOT NULL,
                "id" text NOT NULL,
                "threadId" text NOT NULL,
                "sentAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_2a470241322a4bca563495520fe" PRIMARY KEY ("accountId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "sent_message_thread_index" ON "sent_message" ("accountId", "threadId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."settings_unmatchedintray_enum" AS ENUM('now', 'daily', 'weekly')
        `);
    await queryRunner.query(`
            CREATE TABLE "settings" (
                "accountId" uuid NOT NULL,
                "dailyReleaseTime" text NOT NULL DEFAULT '17:00',
                "extraDailyReleaseTimes" text array NOT NULL DEFAULT '{}',
                "weeklyReleaseDay" smallint NOT NULL DEFAULT '5',
                "weeklyReleaseTime" text NOT NULL DEFAULT '17:00',
                "unmatchedIntray" "public"."settings_unmatchedintray_enum" NOT NULL DEFAULT 'daily',
                "pushEnabled" boolean NOT NULL DEFAULT true,
                "pushToken" text,
                "hidePushContent" boolean NOT NULL DEFAULT false,
                "quietHoursEnabled" boolean NOT NULL DEFAULT false,
                "quietHoursStart" text NOT NULL DEFAULT '22:00',
                "quietHoursEnd" text NOT NULL DEFAULT '07:00',
                CONSTRAINT "PK_283179253797278d726b8237598" PRIMARY KEY ("accountId")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "settings_push_token_index" ON "settings" ("pushToken")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."subscription_store_enum" AS ENUM('appStore', 'play')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."subscription_status_enum" AS ENUM('active', 'expired')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."subscription_renewalstate_enum" AS ENUM('renewing', 'cancelled', 'paymentFailed')
        `);
    await queryRunner.query(`
            CREATE TABLE "subscription" (
                "accountId" uuid NOT NULL,
                "store" "public"."subscription_store_enum" NOT NULL,
                "purchaseId" text NOT NULL,
                "sandbox" boolean NOT NULL,
                "storeProductId" text NOT NULL,
                "status" "public"."subscription_status_enum" NOT NULL,
                "renewalState" "public"."subscription_renewalstate_enum" NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "lastVerifiedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "nextVerificationAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_8e111baa45a259873197531d38b" PRIMARY KEY ("accountId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "subscription_next_verification_index" ON "subscription" ("nextVerificationAt")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "subscription_purchase_index" ON "subscription" ("store", "purchaseId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."suggestion_status_enum" AS ENUM('pending', 'accepted', 'dismissed')
        `);
    await queryRunner.query(`
            CREATE TABLE "suggestion" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "accountId" uuid NOT NULL,
                "senderAddress" text NOT NULL,
                "senderName" text NOT NULL,
                "proposedRule" jsonb NOT NULL,
                "reason" text NOT NULL,
                "evidenceCount" integer NOT NULL,
                "matchCount" integer NOT NULL,
                "status" "public"."suggestion_status_enum" NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "resolvedAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_aa072a020434ddd7104de98eebb" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "suggestion_status_index" ON "suggestion" ("accountId", "status")
        `);
    await queryRunner.query(`
            CREATE TABLE "label_write" (
                "id" BIGSERIAL NOT NULL,
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "addLabelIds" text array NOT NULL,
                "removeLabelIds" text array NOT NULL,
                "removesInbox" boolean NOT NULL,
                "confirmed" boolean NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_58487af486354e567e1bdf0bee8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "label_write_message_index" ON "label_write" ("accountId", "messageId")
        `);
    await queryRunner.query(`
            CREATE TABLE "pending_read" (
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "arrivedInInbox" boolean NOT NULL,
                "failureCount" integer NOT NULL,
                "notFoundCount" integer NOT NULL,
                "retryAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f71e1e057d0b65eafae319a119c" PRIMARY KEY ("accountId", "messageId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "label_change" (
                "sequence" BIGSERIAL NOT NULL,
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "groupId" uuid NOT NULL,
                CONSTRAINT "PK_11fdb539e137a69f746fbf1379f" PRIMARY KEY ("sequence")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "label_change_message_index" ON "label_change" ("accountId", "messageId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."pending_release_intray_enum" AS ENUM('daily', 'weekly')
        `);
    await queryRunner.query(`
            CREATE TABLE "pending_release" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "accountId" uuid NOT NULL,
                "intray" "public"."pending_release_intray_enum" NOT NULL,
                "messageIds" text array NOT NULL,
                CONSTRAINT "PK_5705d24361ffe20d55998bce340" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "pending_release_account_index" ON "pending_release" ("accountId")
        `);
    await queryRunner.query(`
            CREATE TABLE "processed_action" (
                "accountId" uuid NOT NULL,
                "idempotencyKey" text NOT NULL,
                "processedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_980e2fedf44397deeb5863cfc18" PRIMARY KEY ("accountId", "idempotencyKey")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "processed_action_processed_at_index" ON "processed_action" ("processedAt")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."usage_event_kind_enum" AS ENUM('opened', 'replied', 'archivedUnread', 'moved')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."usage_event_fromintray_enum" AS ENUM('now', 'daily', 'weekly', 'unsorted')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."usage_event_tointray_enum" AS ENUM('now', 'daily', 'weekly', 'unsorted')
        `);
    await queryRunner.query(`
            CREATE TABLE "usage_event" (
                "id" BIGSERIAL NOT NULL,
                "accountId" uuid NOT NULL,
                "messageId" text NOT NULL,
                "kind" "public"."usage_event_kind_enum" NOT NULL,
                "fromIntray" "public"."usage_event_fromintray_enum",
                "toIntray" "public"."usage_event_tointray_enum",
                "whileHeld" boolean NOT NULL DEFAULT false,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "secondsAfterReceive" integer NOT NULL,
                CONSTRAINT "PK_797d3f1dfd307095af5e4fd8457" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "usage_event_at_index" ON "usage_event" ("at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "usage_event_message_index" ON "usage_event" ("accountId", "messageId", "kind")
        `);
    await queryRunner.query(`
            ALTER TABLE "session"
            ADD CONSTRAINT "FK_db27ab5fcaee7b52324fe2c8a24" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_item"
            ADD CONSTRAINT "FK_7237a89ca199746d167716c4363" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "import_state"
            ADD CONSTRAINT "FK_1b7285eb1db80fb32f47e658323" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "message"
            ADD CONSTRAINT "FK_8ea758e9411d29efc893bc3b8e2" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "search_entry"
            ADD CONSTRAINT "FK_8e1be791fbcb3dca715596f9fd2" FOREIGN KEY ("accountId", "messageId") REFERENCES "message"("accountId", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "push_entry"
            ADD CONSTRAINT "FK_a82cabf001b8ebe56b7bd6984e2" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "rule"
            ADD CONSTRAINT "FK_a73b5a52143f0b9f49d946684ed" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "send_attempt"
            ADD CONSTRAINT "FK_b36f3be7f11efaf76367dc481ec" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "correspondent"
            ADD CONSTRAINT "FK_e668bdabc06056c392a029b2890" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sent_message"
            ADD CONSTRAINT "FK_7dbe19b4de86ee415d0003a43f9" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "settings"
            ADD CONSTRAINT "FK_283179253797278d726b8237598" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "subscription"
            ADD CONSTRAINT "FK_8e111baa45a259873197531d38b" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "suggestion"
            ADD CONSTRAINT "FK_478fa849a9d2f27b863d0c0edd3" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "label_write"
            ADD CONSTRAINT "FK_2e5fe1579990c0ce61e144a083d" FOREIGN KEY ("accountId", "messageId") REFERENCES "message"("accountId", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_read"
            ADD CONSTRAINT "FK_3258cf992d819ba9c65f3335796" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "label_change"
            ADD CONSTRAINT "FK_7f4ad8b00e0d3e624b3e4bb1570" FOREIGN KEY ("accountId", "messageId") REFERENCES "message"("accountId", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_release"
            ADD CONSTRAINT "FK_d0166461f196cf29a65a7241a14" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "processed_action"
            ADD CONSTRAINT "FK_7e68a6fd6b40a5438c944de46ce" FOREIGN KEY ("accountId") REFERENCES "account"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "usage_event"
            ADD CONSTRAINT "FK_c142a8b00142319daa53b490bca" FOREIGN KEY ("accountId", "messageId") REFERENCES "message"("accountId", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "usage_event" DROP CONSTRAINT "FK_c142a8b00142319daa53b490bca"
        `);
    await queryRunner.query(`
            ALTER TABLE "processed_action" DROP CONSTRAINT "FK_7e68a6fd6b40a5438c944de46ce"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_release" DROP CONSTRAINT "FK_d0166461f196cf29a65a7241a14"
        `);
    await queryRunner.query(`
            ALTER TABLE "label_change" DROP CONSTRAINT "FK_7f4ad8b00e0d3e624b3e4bb1570"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_read" DROP CONSTRAINT "FK_3258cf992d819ba9c65f3335796"
        `);
    await queryRunner.query(`
            ALTER TABLE "label_write" DROP CONSTRAINT "FK_2e5fe1579990c0ce61e144a083d"
        `);
    await queryRunner.query(`
            ALTER TABLE "suggestion" DROP CONSTRAINT "FK_478fa849a9d2f27b863d0c0edd3"
        `);
    await queryRunner.query(`
            ALTER TABLE "subscription" DROP CONSTRAINT "FK_8e111baa45a259873197531d38b"
        `);
    await queryRunner.query(`
            ALTER TABLE "settings" DROP CONSTRAINT "FK_283179253797278d726b8237598"
        `);
    await queryRunner.query(`
            ALTER TABLE "sent_message" DROP CONSTRAINT "FK_7dbe19b4de86ee415d0003a43f9"
        `);
    await queryRunner.query(`
            ALTER TABLE "correspondent" DROP CONSTRAINT "FK_e668bdabc06056c392a029b2890"
        `);
    await queryRunner.query(`
            ALTER TABLE "send_attempt" DROP CONSTRAINT "FK_b36f3be7f11efaf76367dc481ec"
        `);
    await queryRunner.query(`
            ALTER TABLE "rule" DROP CONSTRAINT "FK_a73b5a52143f0b9f49d946684ed"
        `);
    await queryRunner.query(`
            ALTER TABLE "push_entry" DROP CONSTRAINT "FK_a82cabf001b8ebe56b7bd6984e2"
        `);
    await queryRunner.query(`
            ALTER TABLE "search_entry" DROP CONSTRAINT "FK_8e1be791fbcb3dca715596f9fd2"
        `);
    await queryRunner.query(`
            ALTER TABLE "message" DROP CONSTRAINT "FK_8ea758e9411d29efc893bc3b8e2"
        `);
    await queryRunner.query(`
            ALTER TABLE "import_state" DROP CONSTRAINT "FK_1b7285eb1db80fb32f47e658323"
        `);
    await queryRunner.query(`
            ALTER TABLE "import_item" DROP CONSTRAINT "FK_7237a89ca199746d167716c4363"
        `);
    await queryRunner.query(`
            ALTER TABLE "session" DROP CONSTRAINT "FK_db27ab5fcaee7b52324fe2c8a24"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."usage_event_message_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."usage_event_at_index"
        `);
    await queryRunner.query(`
            DROP TABLE "usage_event"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."usage_event_tointray_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."usage_event_fromintray_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."usage_event_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."processed_action_processed_at_index"
        `);
    await queryRunner.query(`
            DROP TABLE "processed_action"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."pending_release_account_index"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_release"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."pending_release_intray_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."label_change_message_index"
        `);
    await queryRunner.query(`
            DROP TABLE "label_change"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_read"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."label_write_message_index"
        `);
    await queryRunner.query(`
            DROP TABLE "label_write"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."suggestion_status_index"
        `);
    await queryRunner.query(`
            DROP TABLE "suggestion"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."suggestion_status_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."subscription_purchase_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."subscription_next_verification_index"
        `);
    await queryRunner.query(`
            DROP TABLE "subscription"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."subscription_renewalstate_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."subscription_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."subscription_store_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."settings_push_token_index"
        `);
    await queryRunner.query(`
            DROP TABLE "settings"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."settings_unmatchedintray_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sent_message_thread_index"
        `);
    await queryRunner.query(`
            DROP TABLE "sent_message"
        `);
    await queryRunner.query(`
            DROP TABLE "correspondent"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."send_attempt_started_at_index"
        `);
    await queryRunner.query(`
            DROP TABLE "send_attempt"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."rule_name_index"
        `);
    await queryRunner.query(`
            DROP TABLE "rule"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."rule_origin_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."rule_targetintray_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."rule_matchmode_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."push_entry_unsent_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."push_entry_account_index"
        `);
    await queryRunner.query(`
            DROP TABLE "push_entry"
        `);
    await queryRunner.query(`
            DROP TABLE "search_entry"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_list_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_received_at_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_thread_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_held_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_due_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_latest_release_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_count_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."message_retention_index"
        `);
    await queryRunner.query(`
            DROP TABLE "message"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."message_intray_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."message_sortedintray_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."import_state_resume_index"
        `);
    await queryRunner.query(`
            DROP TABLE "import_state"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."import_state_listingsource_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."import_item_message_index"
        `);
    await queryRunner.query(`
            DROP TABLE "import_item"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."import_item_source_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."session_account_index"
        `);
    await queryRunner.query(`
            DROP TABLE "session"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."account_email_address_index"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."account_google_sub_index"
        `);
    await queryRunner.query(`
            DROP TABLE "account"
        `);
  }
}
