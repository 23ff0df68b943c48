import { readFileSync } from 'node:fs';

import { initLlama } from 'llama.rn';
import mitt from 'mitt';
import { TurboModuleRegistry } from 'react-native';

import { localModel } from '../localModel';

function createRequest() {
  const controller = new AbortController();
  return {
    controller,
    messages: [{ role: 'user', content: 'Hello' }],
    signal: controller.signal,
    onText: jest.fn(),
  };
}

describe("Apple's model", () => {
  /** Registers a fake under the module name in the library's own spec. */
  function installAppleModule() {
    const spec = readFileSync(
      require.resolve('@react-native-ai/apple/src/NativeAppleLLM.ts'),
      'utf8',
    );
    const events = mitt();
    const createEmitter = (name: string) => listener => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    };
    const appleModule = {
      isAvailable: () => true,
      generateStream: () => 'stream',
      cancelStream: jest.fn(),
      onStreamUpdate: createEmitter('update'),
      onStreamComplete: createEmitter('complete'),
      onStreamError: createEmitter('error'),
    };
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockImplementationOnce(name =>
        spec.includes(`getEnforcing<Spec>('${name}')`) ? appleModule : null,
      );
    return { appleModule, events };
  }

  it('is absent without its native module', () => {
    expect(localModel.getSystemModel()).toBeNull();
  });

  it('reports the snapshots of its own stream only', async () => {
    const { events } = installAppleModule();
    const request = createRequest();
    const generation = localModel.getSystemModel().generateText(request);
    events.emit('update', { streamId: 'other', content: 'No' });
    events.emit('update', { streamId: 'stream', content: 'Yes' });
    events.emit('complete', { streamId: 'stream' });
    await generation;
    expect(request.onText.mock.calls).toEqual([['Yes']]);
  });

  it('cancels its stream on abort', async () => {
    const { appleModule } = installAppleModule();
    const request = createRequest();
    const generation = localModel.getSystemModel().generateText(request);
    request.controller.abort();
    await generation;
    expect(appleModule.cancelStream).toHaveBeenCalledWith('stream');
  });
});

describe('llama.rn', () => {
  async function loadModel() {
    const context = {
      completion: async (_parameters, onToken) =>
        ['Hel', 'lo'].forEach(token => onToken({ token })),
      stopCompletion: jest.fn(),
    };
    initLlama.mockResolvedValue(context);
    return { context, model: await localModel.loadModelFile('models/tiny.gguf', jest.fn()) };
  }

  it('reports the text accumulated from its tokens', async () => {
    const request = createRequest();
    await (await loadModel()).model.generateText(request);
    expect(request.onText.mock.calls).toEqual([['Hel'], ['Hello']]);
  });

  it('stops its completion on abort', async () => {
    const { context, model } = await loadModel();
    const request = createRequest();
    await model.generateText({ ...request, onText: () => request.controller.abort() });
    expect(context.stopCompletion).toHaveBeenCalledTimes(1);
  });
});
