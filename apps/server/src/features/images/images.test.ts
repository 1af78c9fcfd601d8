import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { countOutcomes, createChatMessage, signIn } from '../../../test/client';
import { createTestServer } from '../../../test/createTestServer';
import { createTestImage } from '../../../test/fakes';
import { runQueuedJobs } from '../../jobRunner';

describe('a picture', () => {
  const getState = async (client) => [
    (await client.listPictures()).pictures[0].status,
    (await client.getEntitlements()).quotas.images.used,
  ];

  it('is ready and charged after its job has run', async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    await client.requestPicture({ itemId: 'perro' });

    await runQueuedJobs(server);
    server.clock.advanceDays(1);

    expect(await getState(client)).toEqual(['ready', 1]);
  });

  it('is not charged when the generator fails', async () => {
    const server = await createTestServer({
      imageGen: { generateImage: () => Promise.reject(new Error('out of memory')) },
    });
    const client = await signIn(server);
    await client.requestPicture({ itemId: 'perro' });

    await runQueuedJobs(server);

    expect(await getState(client)).toEqual(['failed', 0]);
  });

  it('is not charged when its job never finishes', async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    await client.requestPicture({ itemId: 'perro' });

    server.clock.advanceMinutes(10);

    expect(await getState(client)).toEqual(['failed', 0]);
  });

  it('is not charged when it is finished after its timeout', async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    server.imageGen.generateImage = () => {
      server.clock.advanceMinutes(10);
      return createTestImage().png().toBuffer();
    };

    await client.requestPicture({ itemId: 'perro' });
    await runQueuedJobs(server);

    expect(await getState(client)).toEqual(['failed', 0]);
  });

  it("replaces the item's earlier pictures in the list", async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    await client.requestPicture({ itemId: 'perro' });
    server.clock.advanceMinutes(10);

    await client.requestPicture({ itemId: 'perro' });

    expect((await client.listPictures()).pictures).toMatchObject([{ status: 'queued' }]);
  });

  it('is limited to three a month on the free plan', async () => {
    const client = await signIn(await createTestServer());

    const itemIds = ['perro', 'gato', 'casa', 'agua', 'pan'];

    expect(await countOutcomes(5, (index) => client.requestPicture({ itemId: itemIds[index] }))).toEqual({
      ok: 3,
      quota_exceeded: 2,
    });
  });

  it('is charged once for two simultaneous requests', async () => {
    const client = await signIn(await createTestServer());

    await Promise.all([client.requestPicture({ itemId: 'perro' }), client.requestPicture({ itemId: 'perro' })]);

    expect(await getState(client)).toEqual(['queued', 1]);
  });
});

describe('a photo', () => {
  const uploadImage = async (client, image) =>
    client.uploadPhoto({ base64: (await image.jpeg().toBuffer()).toString('base64') });

  it('is scaled down and loses its metadata', async () => {
    const client = await signIn(await createTestServer());
    const photo = await uploadImage(client, createTestImage(2560, 20).withExif({ IFD0: { Artist: 'Learner' } }));

    const { width, exif } = await sharp(
      Buffer.from((await client.getImage(photo)).dataUrl.split(',')[1], 'base64'),
    ).metadata();

    expect({ width, exif }).toEqual({ width: 1280, exif: undefined });
  });

  it('reaches the model with its chat message', async () => {
    const server = await createTestServer();
    const client = await signIn(server);
    const { id } = await uploadImage(client, createTestImage());

    await client.sendChatMessage({ ...createChatMessage('¿Qué es esto?'), photoId: id });

    expect(server.aiModel.requests[0].messages[0].jpeg).toBeInstanceOf(Buffer);
  });

  it('is readable only by its owner', async () => {
    const server = await createTestServer();
    const photo = await uploadImage(await signIn(server), createTestImage());

    await expect((await signIn(server, 'other@example.com')).getImage(photo)).rejects.toThrow('not_found');
  });

  it('is refused above 50 million pixels', async () => {
    await expect(uploadImage(await signIn(await createTestServer()), createTestImage(7100, 7100))).rejects.toThrow(
      'image_invalid',
    );
  });

  it.each(['', 'not an image', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'])(
    'is refused when it is "%s"',
    async (text) => {
      const client = await signIn(await createTestServer());

      await expect(client.uploadPhoto({ base64: btoa(text) })).rejects.toThrow('image_invalid');
    },
  );
});
