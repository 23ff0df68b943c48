CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`sha256` text NOT NULL,
	`title` text NOT NULL,
	`author` text NOT NULL,
	`format` text NOT NULL,
	`file_path` text NOT NULL,
	`cover_path` text,
	`isbn` text,
	`language` text,
	`series` text,
	`series_index` real,
	`description` text,
	`size_bytes` integer NOT NULL,
	`added_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `books_added_at` ON `books` (`added_at`);--> statement-breakpoint
CREATE TABLE `file_journal` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reading_states` (
	`book_id` text PRIMARY KEY NOT NULL,
	`locator` text,
	`progress` real NOT NULL,
	`status` text NOT NULL,
	`finished_at` integer,
	`last_read_at` integer,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `reading_states_last_read_at` ON `reading_states` (`last_read_at`);--> statement-breakpoint
CREATE TABLE `recent_positions` (
	`id` integer PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`locator` text NOT NULL,
	`reason` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `recent_positions_book_id` ON `recent_positions` (`book_id`);