CREATE TABLE `conversion_jobs` (
	`id` integer PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`state` text NOT NULL,
	`error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `conversion_jobs_bookId_unique` ON `conversion_jobs` (`book_id`);