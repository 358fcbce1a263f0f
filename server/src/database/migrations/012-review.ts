export const createReview = `
create table reviewers (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null
);
`;
