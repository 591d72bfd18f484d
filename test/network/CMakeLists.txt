# Configure with Clang and -DSANITIZERS=address,undefined or -DSANITIZERS=thread; see run.sh.
cmake_minimum_required(VERSION 3.20)
project(PingtoneTests CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)
set(CMAKE_CXX_SCAN_FOR_MODULES OFF)
get_filename_component(ROOT ../.. ABSOLUTE)

add_compile_options(-gline-tables-only -fno-omit-frame-pointer -fsanitize=${SANITIZERS} -fno-sanitize-recover=all)
# The vptr check rejects JavaScriptCore's objects, which have no type information.
add_compile_options(-fno-sanitize=vptr)
add_compile_definitions(_GLIBCXX_ASSERTIONS)
add_link_options(-fsanitize=${SANITIZERS})

find_package(GTest CONFIG REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

# The stdio engine, the core library, and the responder that the benchmark shares.
add_subdirectory(${ROOT}/bench/engine bench)
target_compile_options(pingtone-core PRIVATE -O1 -Werror)

file(GLOB TEST_SOURCES CONFIGURE_DEPENDS *.test.cpp ${ROOT}/cpp/icmp/*.test.cpp ${ROOT}/cpp/audio/*.test.cpp)
add_executable(engine-tests ${TEST_SOURCES} support/EngineFixture.cpp support/EngineProcess.cpp)
target_compile_definitions(engine-tests PRIVATE ENGINE_EXECUTABLE_PATH="$<TARGET_FILE:pingtone-engine>")
target_precompile_headers(engine-tests PRIVATE <gmock/gmock.h> <future>)
target_link_libraries(engine-tests PRIVATE network-support GTest::gmock_main)
add_dependencies(engine-tests pingtone-engine)

set(REACT_COMMON ${ROOT}/node_modules/react-native/ReactCommon)
set(SPECS_DIRECTORY ${CMAKE_BINARY_DIR}/codegen/build/generated/ios/ReactCodegen)
file(GLOB SPECS CONFIGURE_DEPENDS ${ROOT}/src/specs/*.ts)
add_custom_command(
  OUTPUT ${SPECS_DIRECTORY}/PingtoneSpecsJSI.h
  COMMAND node node_modules/react-native/scripts/generate-codegen-artifacts.js
          --path . --targetPlatform ios --source library --outputPath ${CMAKE_BINARY_DIR}/codegen
          > ${CMAKE_BINARY_DIR}/codegen.log
  WORKING_DIRECTORY ${ROOT}
  DEPENDS ${SPECS})
add_custom_target(codegen DEPENDS ${SPECS_DIRECTORY}/PingtoneSpecsJSI.h)

file(GLOB MODULE_SOURCES CONFIGURE_DEPENDS ${ROOT}/cpp/module/*.cpp)
add_executable(jsi-host jsi/main.cpp ${MODULE_SOURCES}
  ${REACT_COMMON}/jsc/JSCRuntime.cpp
  ${REACT_COMMON}/jsi/jsi/jsi.cpp
  ${REACT_COMMON}/react/bridging/LongLivedObject.cpp
  ${REACT_COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
# React Native's assertions need glog.
target_compile_definitions(jsi-host PRIVATE NDEBUG)
target_include_directories(jsi-host SYSTEM PRIVATE jsi/include ${SPECS_DIRECTORY} ${REACT_COMMON}
  ${REACT_COMMON}/callinvoker ${REACT_COMMON}/jsc ${REACT_COMMON}/jsi ${REACT_COMMON}/react/nativemodule/core)
target_link_libraries(jsi-host PRIVATE pingtone-core PkgConfig::JSC)
add_dependencies(jsi-host codegen)

# The parsers are compiled again, with coverage instrumentation.
function(add_fuzzer name)
  add_executable(${name} ${ARGN})
  target_include_directories(${name} PRIVATE ${ROOT}/cpp)
  target_compile_options(${name} PRIVATE -O1 -fsanitize=fuzzer)
  target_link_options(${name} PRIVATE -fsanitize=fuzzer)
endfunction()

if(SANITIZERS MATCHES address)
  add_fuzzer(fuzz-datagram fuzz/fuzzDatagram.cpp ${ROOT}/cpp/icmp/IcmpPacket.cpp ${ROOT}/cpp/icmp/IpAddress.cpp)
  add_fuzzer(fuzz-ping-output fuzz/fuzzPingOutput.cpp ${ROOT}/cpp/icmp/PingOutput.cpp)
endif()
