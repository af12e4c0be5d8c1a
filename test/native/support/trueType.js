const POSTSCRIPT_NAME_ID = 6;
const WINDOWS_PLATFORM_ID = 3;

function splitRecords(buffer, recordCount, recordBytes) {
  return Array.from({ length: recordCount }, (_, index) =>
    buffer.subarray(index * recordBytes, (index + 1) * recordBytes),
  );
}

function readTag(record) {
  return record.toString('ascii', 0, 4);
}

function findTable(font, tag) {
  const records = splitRecords(font.subarray(12), font.readUInt16BE(4), 16);
  const tableRecord = records.find(record => readTag(record) === tag);
  return font.subarray(tableRecord.readUInt32BE(8));
}

export function readPostScriptName(font) {
  const table = findTable(font, 'name');
  const records = splitRecords(table.subarray(6), table.readUInt16BE(2), 12);
  const nameRecord = records.find(
    record =>
      record.readUInt16BE(0) === WINDOWS_PLATFORM_ID &&
      record.readUInt16BE(6) === POSTSCRIPT_NAME_ID,
  );
  const start = table.readUInt16BE(4) + nameRecord.readUInt16BE(10);
  const name = table.subarray(start, start + nameRecord.readUInt16BE(8));
  return Buffer.from(name).swap16().toString('utf16le');
}

export function readFeatureTags(font) {
  const table = findTable(font, 'GSUB');
  const features = table.subarray(table.readUInt16BE(6));
  return splitRecords(features.subarray(2), features.readUInt16BE(0), 6).map(
    readTag,
  );
}
