alter table chat_exchanges add column is_support boolean not null default false;

update chat_exchanges set is_support = true
where reply like any (array[
  'I''m really sorry you''re feeling this way, and I''m glad you said it.%',
  'Siento mucho que te sientas así, y me alegro de que lo hayas dicho.%',
  'Sinto muito que você esteja se sentindo assim, e que bom que você falou.%'
]);
