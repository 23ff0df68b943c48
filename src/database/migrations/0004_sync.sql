CREATE TABLE `note_conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`annotation_id` text NOT NULL,
	`highlighted_text` text NOT NULL,
	`note` text NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `note_revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `missing_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_checkpoint` (
	`store_id` text PRIMARY KEY NOT NULL,
	`archive_name` text NOT NULL,
	`fingerprint` text NOT NULL,
	`remote_version` integer NOT NULL,
	`last_sync_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploaded_files` (
	`path` text PRIMARY KEY NOT NULL
);
