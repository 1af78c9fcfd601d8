alter table skill_attempts add column answer_hash text, add column revision_count integer not null default 0;
update skill_attempts set revision_count = 1;
