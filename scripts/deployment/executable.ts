// Offsets and values of the ELF64 format.
const ELF_64_LITTLE_ENDIAN_MAGIC = '\x7fELF\x02\x01';
const HEADER_SIZE = 64;
const MACHINE_OFFSET = 18;
const PROGRAM_HEADER_TABLE_OFFSET = 32;
const PROGRAM_HEADER_COUNT_OFFSET = 56;
const PROGRAM_HEADER_SIZE = 56;
const MACHINE_X86_64 = 62;
const SEGMENT_TYPE_INTERPRETER = 3;

/** Whether `content` runs on x86-64 Linux with no dynamic loader, and so with no shared library. */
export function isStaticLinuxExecutable(content: Buffer): boolean {
  const isX86Elf =
    content.length >= HEADER_SIZE &&
    content.toString('latin1', 0, HEADER_SIZE).startsWith(ELF_64_LITTLE_ENDIAN_MAGIC) &&
    content.readUInt16LE(MACHINE_OFFSET) === MACHINE_X86_64;
  if (!isX86Elf) {
    return false;
  }
  const tableOffset = Number(content.readBigUInt64LE(PROGRAM_HEADER_TABLE_OFFSET));
  const headerOffsets = Array.from(
    { length: content.readUInt16LE(PROGRAM_HEADER_COUNT_OFFSET) },
    (_, index) => tableOffset + index * PROGRAM_HEADER_SIZE,
  );
  return headerOffsets.every(
    offset =>
      offset + PROGRAM_HEADER_SIZE <= content.length &&
      content.readUInt32LE(offset) !== SEGMENT_TYPE_INTERPRETER,
  );
}
