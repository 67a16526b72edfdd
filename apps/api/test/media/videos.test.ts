import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { createImage, postMedia } from '../support/media';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const LATITUDE = '45.5231';

const server = await startTestServer();
const h264Video = await readFile(new URL('../fixtures/h264Portrait.mp4', import.meta.url));
const hevcVideo = await readFile(new URL('../fixtures/hevcTwoAudioTracks.mov', import.meta.url));

function openVideo(content: Buffer) {
  return new Input({ source: new BufferSource(content), formats: [MP4] });
}

/** Repeats a key frame once for each of `frameDurations`, in seconds. */
async function generateVideo(frameDurations: number[]) {
  const track = await openVideo(h264Video).getPrimaryVideoTrack();
  assert(track);
  const keyFrame = await new EncodedPacketSink(track).getFirstPacket();
  const decoderConfig = await track.getDecoderConfig();
  assert(keyFrame && decoderConfig);

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  let timestamp = 0;
  for (const duration of frameDurations) {
    await source.add(keyFrame.clone({ timestamp, duration }), { decoderConfig });
    timestamp += duration;
  }
  await output.finalize();
  return Buffer.from(output.target.buffer as ArrayBuffer);
}

async function postVideo(content: Buffer) {
  return postMedia(await createTestUser(server), content, 'video');
}

async function uploadAndDownloadVideo(content: Buffer): Promise<Buffer> {
  const user = await createTestUser(server);
  const { body: media } = await postMedia(user, content, 'video').expect(201);
  return (await user.client.get(`/media/${media.key}`).responseType('blob').expect(200)).body;
}

describe('POST /media?kind=video', () => {
  it('reports the upright size of a rotated video', async () => {
    const { body } = await postVideo(h264Video);

    assert.deepEqual([body.width, body.height], [64, 96]);
  });

  it('keeps the rotation', async () => {
    const track = await openVideo(await uploadAndDownloadVideo(h264Video)).getPrimaryVideoTrack();

    assert.equal(await track?.getDisplayWidth(), 64);
  });

  for (const [codec, content] of Object.entries({ avc: h264Video, hevc: hevcVideo })) {
    it(`keeps only the ${codec} track and the primary audio track`, async () => {
      const tracks = await openVideo(await uploadAndDownloadVideo(content)).getTracks();

      assert.deepEqual(await Promise.all(tracks.map((track) => track.getCodec())), [codec, 'aac']);
    });

    it(`removes the location of the ${codec} video`, async () => {
      const storedVideo = await uploadAndDownloadVideo(content);

      assert.deepEqual(
        [LATITUDE, 'loci'].filter((text) => storedVideo.includes(text)),
        [],
      );
    });

    it(`returns 422 for a truncated ${codec} video`, async () => {
      const response = await postVideo(content.subarray(0, content.length * 0.8));

      assert.equal(response.status, 422);
    });
  }

  it('moves the index before the media data', async () => {
    const storedVideo = await uploadAndDownloadVideo(hevcVideo);

    assert(storedVideo.indexOf('moov') < storedVideo.indexOf('mdat'));
  });

  it('accepts a variable frame rate', async () => {
    const content = await generateVideo([...Array(300).fill(0.25), ...Array(2400).fill(1 / 120)]);

    assert.equal((await postVideo(content)).status, 201);
  });

  it('accepts 180.5 seconds', async () => {
    const { body } = await postVideo(await generateVideo([90, 90, 0.5]));

    assert.equal(body.durationSeconds, 180.5);
  });

  it('returns 413 for 181 seconds', async () => {
    assert.equal((await postVideo(await generateVideo([90, 90, 1]))).status, 413);
  });

  it('returns 422 for a photo', async () => {
    assert.equal((await postVideo(await createImage().jpeg().toBuffer())).status, 422);
  });

  it('returns 422 for an empty file', async () => {
    assert.equal((await postVideo(Buffer.alloc(0))).status, 422);
  });
});
