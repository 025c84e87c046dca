// Derives the request and response types of each operation from the generated contract.
import type {paths} from './generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends {responses: unknown} ? P : never;
}[keyof paths];

type BodyOption<Operation> = Operation extends {
  requestBody: {content: infer Content};
}
  ? {body: Content extends {'application/json': infer Body} ? Body : FormData}
  : {body?: never};

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type Options<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> & {signal?: AbortSignal};

type OptionsArgument<Operation> =
  object extends Options<Operation>
    ? [options?: Options<Operation>]
    : [options: Options<Operation>];

type SuccessBody<Operation> = Operation extends {responses: infer Responses}
  ? Responses[keyof Responses & (200 | 201)] extends {
      content: {'application/json': infer Body};
    }
    ? Body
    : void
  : never;

export type ApiMethod<M extends Method> = <P extends PathOf<M>>(
  path: P,
  ...options: OptionsArgument<paths[P][M]>
) => Promise<SuccessBody<paths[P][M]>>;
