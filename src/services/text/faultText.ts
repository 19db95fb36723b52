export const LOAD_FAILED = "Progress couldn't be loaded";

export const MISHAP = {
  title: 'Oops, this page got tangled',
  advice: 'It was nothing you did. Go Home and try again.',
};
