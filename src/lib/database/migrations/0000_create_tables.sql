CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`label` text NOT NULL,
	`color` text NOT NULL,
	`status` text NOT NULL,
	`added_at` integer NOT NULL,
	`last_synced_at` integer
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`created_at` integer NOT NULL,
	`archived` integer NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`backed_up_at` integer
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`kind` text NOT NULL,
	`remote_id` text,
	`focus_date` text,
	`listing_number` integer NOT NULL,
	`is_deleted_remotely` integer NOT NULL,
	`is_being_deleted` integer NOT NULL,
	`is_declined` integer NOT NULL,
	`is_all_day` integer NOT NULL,
	`is_long` integer NOT NULL,
	`is_completed` integer NOT NULL,
	`start_at` integer,
	`end_at` integer,
	`completed_at` integer,
	`group_id` text,
	`related_task_remote_id` text,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`pending` text,
	`remote` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_by_remote_id` ON `items` (`source_id`,`remote_id`);--> statement-breakpoint
CREATE INDEX `items_by_end` ON `items` (`is_long`,`end_at`);--> statement-breakpoint
CREATE INDEX `items_by_due` ON `items` (`kind`,`is_completed`,`start_at`);--> statement-breakpoint
CREATE INDEX `items_by_completion` ON `items` (`completed_at`);--> statement-breakpoint
CREATE INDEX `items_by_focus` ON `items` (`focus_date`);--> statement-breakpoint
CREATE INDEX `items_by_group` ON `items` (`group_id`);--> statement-breakpoint
CREATE TABLE `operations` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`account_id` text NOT NULL,
	`source_id` text NOT NULL,
	`item_id` text NOT NULL,
	`kind` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`reason` text,
	`created_at` integer NOT NULL,
	`prerequisite_task_id` text,
	`changes` text NOT NULL,
	`base` text,
	`request` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `operations_id_unique` ON `operations` (`id`);--> statement-breakpoint
CREATE INDEX `operations_by_item` ON `operations` (`item_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`kind` text NOT NULL,
	`remote_id` text NOT NULL,
	`title` text NOT NULL,
	`visible` integer NOT NULL,
	`is_writable` integer NOT NULL,
	`is_default` integer NOT NULL,
	`is_owned` integer NOT NULL,
	`last_synced_at` integer,
	`sync_token` text,
	`listing_number` integer DEFAULT 0 NOT NULL,
	`listed_range` text
);
