CREATE TABLE `book_labels` (
	`id` text PRIMARY KEY NOT NULL,
	`label_id` text NOT NULL,
	`book_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`label_id`) REFERENCES `labels`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `book_labels_label_id` ON `book_labels` (`label_id`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `book_labels_book_id` ON `book_labels` (`book_id`);--> statement-breakpoint
CREATE TABLE `labels` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `network_log` (
	`host` text NOT NULL,
	`purpose` text NOT NULL,
	`request_count` integer NOT NULL,
	`last_requested_at` integer NOT NULL,
	PRIMARY KEY(`host`, `purpose`)
);
--> statement-breakpoint
CREATE TABLE `read_later_entries` (
	`book_id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `read_later_entries_position` ON `read_later_entries` (`position`);--> statement-breakpoint
CREATE TABLE `smart_shelves` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`rule` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
DROP INDEX `books_added_at`;--> statement-breakpoint
ALTER TABLE `books` ADD `title_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `books` ADD `title_sort_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `books` ADD `author_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `books` ADD `series_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `books_listing` ON `books` (`deleted_at`,`id`,`added_at`,`format`,`title_key`,`title_sort_key`,`author_key`,`series_key`,`series_index`);--> statement-breakpoint
CREATE INDEX `reading_states_listing` ON `reading_states` (`book_id`,`status`,`last_read_at`,`progress`);