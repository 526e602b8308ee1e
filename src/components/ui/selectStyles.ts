import { clsx } from 'clsx';

type StyleCondition<Name extends string> = Name | Partial<Record<Name, boolean>>;

/** `selectStyles(styles, 'chip', { selected: isSelected })` returns the named styles that apply. */
export function selectStyles<Styles>(
  styles: Styles,
  ...conditions: StyleCondition<keyof Styles & string>[]
) {
  const names = clsx(conditions).split(' ') as (keyof Styles)[];
  return names.map((name) => styles[name]);
}
