import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import { afterAll, describe, expect, test } from "vitest";
import { buildHandoff, describeFile } from "../../dev/buildHandoff.js";
import { decodeJson, encodeJson } from "../../domain/text.js";
import { buildAsset, buildRoom, buildScan } from "../support/builders.js";
import { nodeCipher } from "../support/nodeCipher.js";
import { startTestServer } from "../support/testServer.js";

const MIB = 1024 * 1024;

const server = await startTestServer();
const user = await server.addUser();
afterAll(server.stopTestServer);

const createHandoff = async () => buildHandoff([await buildScan(buildRoom(), { name: "Kitchen" })]);
const postManifest = (body) =>
  server.sendRequest("POST /handoffs", { user, body, headers: { "Content-Type": "application/json" } });
const postCommit = ({ manifest }) => server.sendRequest(`POST /handoffs/${manifest.id}/commit`, { user });
const putMesh = ({ manifest }, body, headers) =>
  server.sendRequest(`PUT /handoffs/${manifest.id}/files/${manifest.files[0].key}`, { user, body, headers });
const getMesh = ({ manifest, contents }) => contents.get(manifest.files[0].key);
const getMeshPath = ({ manifest }) =>
  `${server.environment.MEDIA_DIR}/handoffs/${manifest.id}/${manifest.files[0].key}`;

async function createUploadedHandoff() {
  const handoff = await createHandoff();
  await server.uploadFiles(user, handoff);
  return handoff;
}

/** Sends a handoff in which `replaceContent(bytes)` has replaced one file, and returns the commit's response. */
async function commitWithFile(kind, replaceContent) {
  const { manifest, contents } = await createHandoff();
  const key = `${manifest.areas[0].id}.${kind}`;
  contents.set(key, replaceContent(contents.get(key)));
  return server.sendHandoff(user, {
    contents,
    manifest: { ...manifest, files: [...contents].map((entry) => describeFile(...entry)) },
  });
}

const commitWithList = (kind, createList) =>
  commitWithFile(kind, (bytes) => {
    const document = decodeJson(bytes);
    return encodeJson({ ...document, [kind]: createList(document) });
  });

describe("opening", () => {
  test("again reports the files received so far", async () => {
    const handoff = await createHandoff();
    await postManifest(handoff.manifest);
    await putMesh(handoff, getMesh(handoff));
    expect((await postManifest(handoff.manifest)).body).toEqual({
      id: handoff.manifest.id,
      state: "open",
      receivedKeys: [handoff.manifest.files[0].key],
    });
  });

  test("another manifest under the same id is 409", async () => {
    const { manifest } = await createUploadedHandoff();
    expect((await postManifest({ ...manifest, job: { ...manifest.job, addressLabel: "Other" } })).status).toBe(409);
  });

  test("without a required file is 422", async () => {
    const { manifest } = await createHandoff();
    expect((await postManifest({ ...manifest, files: manifest.files.slice(1) })).body.error.message).toMatch(
      /required file .*mesh/,
    );
  });

  test.each([Buffer.from("{not json"), [], { areas: 1, files: [{ key: 5 }, null] }])(
    "with malformed body %# is a client error",
    async (body) => {
      expect([400, 422]).toContain((await postManifest(body)).status);
    },
  );
});

describe("a file", async () => {
  const handoff = await createUploadedHandoff();
  const mesh = getMesh(handoff);
  const key = await nodeCipher.generateKey();
  const sealed = await nodeCipher.sealBytes(mesh, key);

  test.each([
    ["sealed and sent again", sealed, key, 200],
    ["with other bytes", mesh.toReversed(), undefined, 409],
    ["that is too short", mesh.subarray(1), undefined, 409],
    ["that is too long", Buffer.concat([mesh, mesh]), undefined, 409],
    ["with the wrong key", sealed, "0".repeat(64), 409],
    ["with a malformed key", sealed, "xyz", 409],
    ["with a bad tag", sealed.with(-1, sealed.at(-1) ^ 1), key, 409],
  ])("%s leaves one stored copy of the plain bytes", async (name, body, sealKey, status) => {
    expect((await putMesh(handoff, body, sealKey && { "Seal-Key": sealKey })).status).toBe(status);
    expect(readFileSync(getMeshPath(handoff)).equals(mesh)).toBe(true);
    expect(readdirSync(`${server.environment.MEDIA_DIR}/tmp`)).toEqual([]);
  });
});

describe("commit", () => {
  test("is needed before the building exists", async () => {
    const { manifest } = await createUploadedHandoff();
    expect(await server.database("jobs").where({ id: manifest.job.id })).toEqual([]);
  });

  test("sent five times at once returns one receipt", async () => {
    const handoff = await createUploadedHandoff();
    const receipts = (await Promise.all(Array.from({ length: 5 }, () => postCommit(handoff)))).map(({ body }) => body);
    expect(receipts).toEqual(Array(5).fill({ ...receipts[0], state: "committed" }));
  });

  test("asks again for a file that the volume has lost", async () => {
    const handoff = await createUploadedHandoff();
    rmSync(getMeshPath(handoff));
    expect((await postCommit(handoff)).body.error.code).toBe("files_missing");
    expect((await postManifest(handoff.manifest)).body.receivedKeys).toHaveLength(2);
  });

  test("of two handoffs with the same area stores it once", async () => {
    const first = await createUploadedHandoff();
    const second = { ...first, manifest: { ...first.manifest, id: randomUUID() } };
    await server.uploadFiles(user, second);
    expect((await Promise.all([first, second].map(postCommit))).map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([
    ["assets.0.hoursPerDay", () => commitWithList("assets", ({ areaId }) => [buildAsset({ areaId, hoursPerDay: 25 })])],
    [
      "assets.0.ratingPhotoPath",
      () => commitWithList("assets", ({ areaId }) => [buildAsset({ areaId, ratingPhotoPath: "../other" })]),
    ],
    [
      "components.0.widthM",
      () => commitWithList("components", ({ components }) => [{ ...components[0], widthM: 500 }]),
    ],
    [
      "components.0.attributes.side",
      () => commitWithList("components", ({ components }) => [{ ...components[0], attributes: { side: "up" } }]),
    ],
    ["components", () => commitWithFile("components", () => Buffer.from("not json"))],
    ["mesh", () => commitWithFile("mesh", () => Buffer.from("not a mesh"))],
  ])("is 422 naming the area and the invalid field %s", async (field, sendInvalidHandoff) => {
    expect(await sendInvalidHandoff()).toMatchObject({
      status: 422,
      body: { error: { message: expect.stringContaining(`“Kitchen” can't be accepted. ${field}:`) } },
    });
  });
});

describe("limits", () => {
  async function openWithFileSize(kind, bytes) {
    const { manifest } = await createHandoff();
    const files = [...manifest.files, { ...manifest.files[0], key: `${randomUUID()}.photo` }];
    return postManifest({
      ...manifest,
      files: files.map((file) => (file.key.endsWith(kind) ? { ...file, bytes } : file)),
    });
  }

  async function openWithAreaCount(count) {
    const { manifest } = await createHandoff();
    const areas = Array.from({ length: count }, () => ({ ...manifest.areas[0], id: randomUUID() }));
    const files = areas.flatMap(({ id }) =>
      manifest.files.map((file) => ({ ...file, key: file.key.replace(manifest.areas[0].id, id) })),
    );
    return postManifest({ ...manifest, areas, files });
  }

  const padJson = (value, byteCount) => Buffer.from(JSON.stringify(value).padEnd(byteCount));
  const repeatItem = (item, count) => Array.from({ length: count }, () => ({ ...item, id: randomUUID() }));
  const postPaddedReset = (byteCount) =>
    server.sendRequest("POST /auth/reset", {
      body: padJson({ email: "nobody@example.com" }, byteCount),
      headers: { "Content-Type": "application/json" },
    });

  describe.each([
    ["128 MiB", "mesh", 128 * MIB, (bytes) => openWithFileSize("mesh", bytes)],
    ["25 MiB", "photo", 25 * MIB, (bytes) => openWithFileSize("photo", bytes)],
    ["4 MiB", "components file", 4 * MIB, (bytes) => openWithFileSize("components", bytes)],
    ["4 MiB", "assets file", 4 * MIB, (bytes) => openWithFileSize("assets", bytes)],
    ["300", "areas", 300, openWithAreaCount],
    [
      "2000",
      "components",
      2000,
      (count) => commitWithList("components", ({ components }) => repeatItem(components[0], count)),
    ],
    [
      "500",
      "assets",
      500,
      (count) => commitWithList("assets", ({ areaId }) => repeatItem(buildAsset({ areaId }), count)),
    ],
    ["2 MiB", "manifest", 2 * MIB, async (bytes) => postManifest(padJson((await createHandoff()).manifest, bytes))],
    ["256 kB", "JSON body", 256_000, postPaddedReset],
  ])("%s %s", (limitText, subject, limit, sendSize) => {
    test("is accepted", async () => {
      expect((await sendSize(limit)).status).toBe(200);
    });

    test("plus one is refused, naming the limit", async () => {
      expect((await sendSize(limit + 1)).body.error.message).toContain(limitText);
    });
  });

  test("a mesh of 128 MiB is stored and committed", async () => {
    const { body } = await commitWithFile("mesh", (bytes) => {
      const padded = Buffer.concat([bytes], 128 * MIB);
      padded.writeUInt32LE(padded.length, 8);
      return padded;
    });
    expect(body.totalBytes).toBeGreaterThan(128 * MIB);
  });
});
