import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {readPackageJson, ROOT_DIRECTORY} from './files';

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function runScript(script: string, options: string[]): void {
  const scriptPath = path.join(ROOT_DIRECTORY, 'node_modules', script);
  execFileSync(process.execPath, [scriptPath, ...options], {cwd: ROOT_DIRECTORY});
}

/** Runs the two scripts that React Native's Gradle plugin runs, with its options. */
export function runCodegen(outputDirectory: string): void {
  const {name, jsSrcsDir, android} = readPackageJson().codegenConfig;
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform', 'android', schemaPath, jsSrcsDir,
  ]);
  runScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
}

function splitParameters(parameterList: string): string[] {
  return parameterList.split(',').map(parameter => parameter.trim()).filter(Boolean);
}

/** The abstract methods of a generated Java class, as Kotlin signatures. */
export function parseAbstractMethods(javaSource: string): string[] {
  const toKotlinType = (javaType = '') => KOTLIN_TYPES[javaType] ?? javaType;
  return [...javaSource.matchAll(/public abstract (.+) (\w+)\((.*)\);/g)]
    .map(([, returnType, name, parameterList = '']) => {
      const parameters = splitParameters(parameterList).map(parameter => {
        const [javaType, parameterName] = parameter.split(' ');
        return `${parameterName}: ${toKotlinType(javaType)}`;
      });
      return `${name}(${parameters.join(', ')}): ${toKotlinType(returnType)}`;
    })
    .sort();
}

/** The signatures that the top-level class overrides; nested objects are indented further. */
export function parseOverrides(kotlinSource: string): string[] {
  const pattern = /^ {2}override fun (\w+)\(([^)]*)\)(?:: (\S+))?/gm;
  return [...kotlinSource.matchAll(pattern)]
    .map(([, name, parameterList = '', returnType = 'Unit']) =>
      `${name}(${splitParameters(parameterList).join(', ')}): ${returnType}`)
    .sort();
}
