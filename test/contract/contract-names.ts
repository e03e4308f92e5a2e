export interface ModuleNames {
  /** Each is `name/parameterCount`. */
  functions: string[];
  events: string[];
  props: string[];
}

/** What one language declares of the contract. Every list is sorted. */
export interface ContractNames<Module extends ModuleNames = ModuleNames> {
  modules: Record<string, Module>;
  /** The fields of each record; a nullable field ends in `?`. */
  records: Record<string, string[]>;
  /** The values of each string union or enum. */
  enums: Record<string, string[]>;
}
