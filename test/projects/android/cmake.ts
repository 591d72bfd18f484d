import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAIN_DIRECTORY, readText} from './files';

// Takes the place of React Native's file, which needs the NDK's prefab packages.
const APPLICATION_CMAKE = `
add_library(appmodules SHARED OnLoad.cpp)
file(GENERATE OUTPUT sources.txt CONTENT "$<TARGET_PROPERTY:appmodules,SOURCES>")
file(GENERATE OUTPUT includes.txt CONTENT "$<TARGET_PROPERTY:appmodules,INCLUDE_DIRECTORIES>")
`;

/** Configures the app's CMakeLists.txt with the host's CMake, and compiles nothing. */
export function configureNativeLibrary() {
  const directory = mkdtempSync(path.join(tmpdir(), 'pingtone-cmake-'));
  try {
    mkdirSync(path.join(directory, 'cmake-utils'));
    writeFileSync(path.join(directory, 'cmake-utils/ReactNative-application.cmake'), APPLICATION_CMAKE);
    execFileSync('cmake', [
      `-S${path.join(MAIN_DIRECTORY, 'jni')}`,
      `-B${directory}`,
      `-DREACT_ANDROID_DIR=${directory}`,
    ]);
    return {
      sources: readText(directory, 'sources.txt').split(';'),
      includeDirectories: readText(directory, 'includes.txt').split(';'),
    };
  } finally {
    rmSync(directory, {recursive: true});
  }
}
