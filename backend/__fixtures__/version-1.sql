-- A database as version 1 wrote it, in SQL that both engines read. One statement a line.
-- Every later build must open it, so never edit it.
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE "accounts" ("id" text not null primary key, "email" text not null unique, "password_hash" text not null, "recovery_hash" text not null, "generation" integer default 0 not null, "stamp" bigint default 0 not null, "live_count" integer default 0 not null, "removed_count" integer default 0 not null, "wiped_at" bigint);
CREATE TABLE "records" ("account_id" text not null references "accounts" ("id") on delete cascade, "id" text not null, "stamp" bigint not null, "kind" text not null, "body" text, "updated_at" text, "received_at" bigint, constraint "records_by_id" primary key ("account_id", "id"), constraint "records_by_stamp" unique ("account_id", "stamp"));
CREATE TABLE "grants" ("hash" text not null primary key, "kind" text not null, "account_id" text not null references "accounts" ("id") on delete cascade, "generation" integer not null, "expires_at" bigint not null, "redirect_uri" text, "code_challenge" text);
CREATE INDEX "grants_by_account" on "grants" ("account_id");
CREATE INDEX "grants_by_expiry" on "grants" ("expires_at");
CREATE TABLE "attempts" ("hash" text not null primary key, "email_hash" text, "count" integer not null, "expires_at" bigint not null);
CREATE INDEX "attempts_by_email" on "attempts" ("email_hash");
CREATE TABLE "restores" ("id" text not null primary key);
INSERT INTO "kysely_migration" VALUES ('001-initial', '2027-01-06T06:12:06.102Z');
INSERT INTO "kysely_migration_lock" VALUES ('migration_lock', 0);
INSERT INTO "accounts" VALUES ('edcbd2de-d004-4ff5-a6ec-105efbd32ffd', 'ann@example.com', '$argon2id$v=19$m=19456,t=2,p=1$9qIzHskjc7It2y4stwxAwQ$v24Br4Vf0m+kM+K68/v6XFFIsgmBlBxpMeg6A5n8dFg', 'DGABcfe761rSd1KoWayDJV_aFyUn3NK5PryJTzhUHSY', 0, 1799150460002, 2, 1, 1799150400000);
INSERT INTO "records" VALUES ('edcbd2de-d004-4ff5-a6ec-105efbd32ffd', '00000000-0000-4000-8000-000000000001', 1799150400001, 'removed', NULL, NULL, NULL);
INSERT INTO "records" VALUES ('edcbd2de-d004-4ff5-a6ec-105efbd32ffd', '00000000-0000-4000-8000-000000000003', 1799150460000, 'category', '{"id":"00000000-0000-4000-8000-000000000003","updatedAt":"2027-01-01T09:00:00.000Z","name":"Coffee","emoji":"☕","cleanSince":"2027-01-01T09:00:00.000Z","bestStreakDays":0,"createdAt":"2027-01-01T09:00:00.000Z","deleted":false}', '2027-01-01T09:00:00.000Z', 1799150460000);
INSERT INTO "records" VALUES ('edcbd2de-d004-4ff5-a6ec-105efbd32ffd', '00000000-0000-4000-8000-000000000002', 1799150460001, 'urge', '{"id":"00000000-0000-4000-8000-000000000002","updatedAt":"2027-01-01T09:00:00.000Z","name":"Żółta kurtka ☕","priceMinor":8999,"currency":"USD","categoryId":"00000000-0000-4000-8000-000000000003","note":null,"parkedAt":"2027-01-01T09:00:00.000Z","coolHours":72,"endsAt":"2027-01-04T09:00:00.000Z","status":"cooling","decidedAt":null,"deleted":false}', '2027-01-01T09:00:00.000Z', 1799150460000);
INSERT INTO "records" VALUES ('edcbd2de-d004-4ff5-a6ec-105efbd32ffd', 'settings', 1799150460002, 'settings', '{"currency":"EUR","themeId":"lime","defaultCoolHours":72,"notificationsOn":true,"updatedAt":"2027-01-01T09:00:00.000Z"}', '2027-01-01T09:00:00.000Z', 1799150460000);
INSERT INTO "grants" VALUES ('zNWwHfbfVygmRzRhJdjKvxhMw7LIJWsKH6EBukoJSL4', 'token', 'edcbd2de-d004-4ff5-a6ec-105efbd32ffd', 0, 1830686400000, NULL, NULL);
INSERT INTO "attempts" VALUES ('4CvQs7IoAl2d_cn78rgDT4XnlgqSb90DlRAVGZWd_yo', NULL, 1, 1799151300000);
INSERT INTO "attempts" VALUES ('Os8DFRfqW85G8-avZD9hXGWbDPSzi7oAcxEppgqikXI', 'cdT1X3L6Eo37RooaOQFQfIBLdDFkiHRNdp1_SxZpZHY', 0, 1799151300000);
