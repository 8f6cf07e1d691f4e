// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF format.
import { deflateSync } from "node:zlib";

import Pbf from "pbf";

const WAY_MEMBER_TYPE = 1;

function encodeMessage(writeFields) {
  const message = new Pbf();
  writeFields(message);
  return Buffer.from(message.finish());
}

function encodeFileBlock(type, content) {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

const toDeltas = (ids) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function encodeElement({ id, tags = {}, lat, lng, nodeIds, wayIds }, strings) {
  const getStringIndex = (text) => strings.indexOf(text);
  return encodeMessage((message) => {
    message.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    message.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    if (wayIds) {
      message.writeVarintField(1, id);
      message.writePackedVarint(
        8,
        wayIds.map(() => getStringIndex(""))
      );
      message.writePackedSVarint(9, toDeltas(wayIds));
      message.writePackedVarint(
        10,
        wayIds.map(() => WAY_MEMBER_TYPE)
      );
    } else if (nodeIds) {
      message.writeVarintField(1, id);
      message.writePackedSVarint(8, toDeltas(nodeIds));
    } else {
      message.writeSVarintField(1, id);
      message.writeSVarintField(8, Math.round(lat * 1e7));
      message.writeSVarintField(9, Math.round(lng * 1e7));
    }
  });
}

function encodeRepeatedField(fieldNumber, values) {
  return encodeMessage((message) =>
    values.forEach((value) => message.writeBytesField(fieldNumber, value))
  );
}

/** Returns the contents of an .osm.pbf file. */
export function encodeOsmPbf({ nodes = [], ways = [], relations = [] }) {
  const elementLists = [nodes, ways, relations];
  const strings = [
    "",
    ...elementLists.flat().flatMap(({ tags = {} }) => Object.entries(tags).flat())
  ];
  const stringTable = encodeRepeatedField(
    1,
    strings.map((text) => Buffer.from(text))
  );
  const groups = [1, 3, 4].map((fieldNumber, index) =>
    encodeRepeatedField(
      fieldNumber,
      elementLists[index].map((element) => encodeElement(element, strings))
    )
  );
  const data = Buffer.concat([
    encodeRepeatedField(1, [stringTable]),
    encodeRepeatedField(2, groups)
  ]);
  const header = encodeRepeatedField(4, [Buffer.from("OsmSchema-V0.6")]);
  return Buffer.concat([encodeFileBlock("OSMHeader", header), encodeFileBlock("OSMData", data)]);
}
