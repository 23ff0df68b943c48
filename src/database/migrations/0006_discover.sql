CREATE TABLE `catalog_downloads` (
	`entry_key` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_sources` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`origin` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_fetches` (
	`feed_id` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL,
	`etag` text,
	`last_modified` text
);
--> statement-breakpoint
CREATE TABLE `feed_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`feed_id` text NOT NULL,
	`guid` text NOT NULL,
	`title` text NOT NULL,
	`author` text NOT NULL,
	`link` text,
	`published_at` integer NOT NULL,
	`is_read` integer DEFAULT false NOT NULL,
	`saved_book_id` text,
	`language` text,
	`summary` text NOT NULL,
	`base_url` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `feed_items_guid` ON `feed_items` (`feed_id`,`guid`);--> statement-breakpoint
CREATE INDEX `feed_items_published_at` ON `feed_items` (`published_at`);--> statement-breakpoint
CREATE TABLE `feeds` (
	`id` text PRIMARY KEY NOT NULL,
	`url` text NOT NULL,
	`title` text NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	`deleted_at` integer
);
