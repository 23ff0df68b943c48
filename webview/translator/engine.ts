import glueSource from '@browsermt/bergamot-translator/worker/bergamot-translator-worker.js' with { type: 'text' };
import wasmBytes from '@browsermt/bergamot-translator/worker/bergamot-translator-worker.wasm';
import { mapValues } from 'lodash-es';

/** An object on the WebAssembly heap, which the garbage collector does not free. */
export interface Handle {
  delete(): void;
}

interface Vector<Element> extends Handle {
  push_back(element: Element): void;
  get(index: number): Element;
}

/** The part of Bergamot's Embind interface that the page uses. */
export interface Engine {
  AlignedMemory: new (
    sizeBytes: number,
    alignment: number,
  ) => Handle & { getByteArrayView(): Int8Array };
  AlignedMemoryList: new () => Vector<Handle>;
  VectorString: new () => Vector<string>;
  VectorResponseOptions: new () => Vector<{
    alignment: boolean;
    html: boolean;
    qualityScores: boolean;
  }>;
  TranslationModel: new (
    config: string,
    model: Handle,
    shortlist: Handle,
    vocabularies: Handle,
    qualityModel: null,
  ) => Handle;
  BlockingService: new (options: { cacheSize: number }) => {
    translate(
      model: Handle,
      texts: Handle,
      options: Handle,
    ): Vector<Handle & { getTranslatedText(): string }>;
  };
}

/** Only Firefox provides these imports natively. The module exports a portable version of each. */
const GEMM_EXPORT_NAMES = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

export function isEngineSupported(): boolean {
  return typeof WebAssembly === 'object' && WebAssembly.validate(wasmBytes);
}

async function instantiateModule(imports: WebAssembly.Imports): Promise<WebAssembly.Instance> {
  const forwardToExport =
    (name: string) =>
    (...parameters: number[]): unknown =>
      (instance.exports[name] as CallableFunction)(...parameters);
  const { instance }: WebAssembly.WebAssemblyInstantiatedSource = await WebAssembly.instantiate(
    wasmBytes,
    {
      ...imports,
      wasm_gemm: mapValues(GEMM_EXPORT_NAMES, forwardToExport),
    },
  );
  return instance;
}

export function startEngine(): Promise<Engine> {
  return new Promise((resolve, reject) => {
    const module: object = {
      instantiateWasm(
        imports: WebAssembly.Imports,
        onInstance: (instance: WebAssembly.Instance) => void,
      ) {
        instantiateModule(imports).then(onInstance).catch(reject);
        return {};
      },
      onRuntimeInitialized: () => resolve(module as Engine),
    };
    new Function('Module', glueSource)(module);
  });
}
