import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import { useVisit } from '../visit';

interface FormProps extends PropsWithChildren {
  /** The page's own address, when left out. */
  action?: string;
  hidden?: Record<string, number | string>;
}

export function Form({ action, children, hidden }: FormProps): ReactElement {
  const { csrfToken, request } = useVisit();
  return (
    <form action={action ?? request.url} method="post">
      {Object.entries({ ...hidden, _csrf: csrfToken }).map(([name, value]) => (
        <input key={name} name={name} type="hidden" value={value} />
      ))}
      {children}
    </form>
  );
}

interface FieldProps extends ComponentProps<'input'> {
  label: string;
  name: string;
  suggestions?: string[];
}

/** After a refusal it holds what was typed, with its error beneath. */
export function Field({
  defaultValue,
  label,
  name,
  suggestions,
  ...input
}: FieldProps): ReactElement {
  const { refusal, request } = useVisit();
  const error = refusal?.fields?.[name];
  const typed = (request.body as Record<string, string> | undefined)?.[name];
  // What a colleague has just corrected must not be covered by the value from the older page.
  const overtaken = refusal?.code === 'already_decided';
  return (
    <>
      <label htmlFor={name}>{label}</label>
      <input
        aria-describedby={error && `${name}-error`}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        autoFocus={Boolean(error)}
        defaultValue={overtaken ? (defaultValue ?? typed) : (typed ?? defaultValue)}
        id={name}
        list={suggestions && `${name}-suggestions`}
        name={name}
        required
        {...input}
      />
      {suggestions && (
        <datalist id={`${name}-suggestions`}>
          {suggestions.map((suggestion) => (
            <option key={suggestion} value={suggestion} />
          ))}
        </datalist>
      )}
      {error && (
        <p className="error" id={`${name}-error`}>
          {error}
        </p>
      )}
    </>
  );
}
