CREATE TABLE `assistant_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`role` text NOT NULL,
	`content` text NOT NULL,
	`attachment` text NOT NULL,
	`boundary` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE INDEX `assistant_messages_book_id` ON `assistant_messages` (`book_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `hardcover_links` (
	`book_id` text PRIMARY KEY NOT NULL,
	`hardcover_id` integer NOT NULL,
	`edition_id` integer,
	`title` text NOT NULL,
	`page_count` integer,
	`sent_status_id` integer,
	`sent_page_number` integer,
	`refusal` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE no action
);
