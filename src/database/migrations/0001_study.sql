CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`type` text NOT NULL,
	`locator_start` text NOT NULL,
	`locator_end` text,
	`sort_key` integer NOT NULL,
	`text` text NOT NULL,
	`note` text,
	`color` text,
	`chapter_title` text NOT NULL,
	`progress` real NOT NULL,
	`search_text` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `annotations_book_order` ON `annotations` (`book_id`,`deleted_at`,`sort_key`);--> statement-breakpoint
CREATE TABLE `archived_finishes` (
	`id` text PRIMARY KEY NOT NULL,
	`finished_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`goal_minutes` integer NOT NULL,
	`active_ms` integer NOT NULL,
	`text_reading_ms` integer NOT NULL,
	`pages_read` integer NOT NULL,
	`words_read` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `daily_totals_date` ON `daily_totals` (`date`,`active_ms`,`goal_minutes`);--> statement-breakpoint
CREATE TABLE `flashcards` (
	`id` text PRIMARY KEY NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`context` text,
	`source_annotation_id` text,
	`book_id` text,
	`locator` text,
	`chapter_title` text,
	`ease` real NOT NULL,
	`interval_days` integer NOT NULL,
	`due_at` text NOT NULL,
	`reps` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `flashcards_due_at` ON `flashcards` (`deleted_at`,`due_at`);--> statement-breakpoint
CREATE TABLE `reading_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`pages_read` integer NOT NULL,
	`words_read` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `reading_sessions_book_id` ON `reading_sessions` (`book_id`);--> statement-breakpoint
CREATE INDEX `reading_sessions_started_at` ON `reading_sessions` (`started_at`);