interface DriveFile {
  id: string;
  name: string;
  mimeType: string;
  parents: string[];
  trashed: boolean;
  appProperties?: Record<string, string>;
}

type Test = (file: DriveFile) => boolean;

const TOKEN = /'(?:[^'\\]|\\['\\])*'|\w+|\S/g;

/** Parses the part of Drive's `q` language that concerns us. Throws on anything else. */
export function parseDriveQuery(query: string): Test {
  const tokens = [...(query.match(TOKEN) ?? [])];
  const skip = (token: string) => tokens[0] === token && Boolean(tokens.shift());

  function expect(...wanted: string[]) {
    for (const token of wanted) if (!skip(token)) throw new SyntaxError(`Expected ${token}`);
  }

  function text(): string {
    const token = tokens.shift() ?? '';
    if (token.length < 2 || !token.startsWith("'")) throw new SyntaxError('Expected a string');
    return token.slice(1, -1).replace(/\\(.)/g, '$1');
  }

  function term(): Test {
    if (skip('(')) {
      const inner = anyOf();
      expect(')');
      return inner;
    }
    if (skip('trashed')) {
      expect('=');
      const trashed = tokens.shift() === 'true';
      return (file) => file.trashed === trashed;
    }
    if (skip('appProperties')) {
      expect('has', '{', 'key', '=');
      const key = text();
      expect('and', 'value', '=');
      const value = text();
      expect('}');
      return (file) => file.appProperties?.[key] === value;
    }
    const field = (['name', 'mimeType'] as const).find(skip);
    if (field) {
      expect('=');
      const value = text().toLowerCase();
      return (file) => file[field].toLowerCase() === value;
    }
    const parent = text();
    expect('in', 'parents');
    return (file) => file.parents.includes(parent);
  }

  function joined(word: string, part: () => Test): Test[] {
    const tests = [part()];
    while (skip(word)) tests.push(part());
    return tests;
  }

  function allOf(): Test {
    const tests = joined('and', term);
    return (file) => tests.every((test) => test(file));
  }

  function anyOf(): Test {
    const tests = joined('or', allOf);
    return (file) => tests.some((test) => test(file));
  }

  const test = anyOf();
  if (tokens.length > 0) throw new SyntaxError(`Unexpected ${tokens[0]}`);
  return test;
}
