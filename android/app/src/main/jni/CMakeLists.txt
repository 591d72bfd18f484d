cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)

# Defines the library from OnLoad.cpp, the codegen output and the autolinked packages.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(PINGTONE_CPP_DIR ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../cpp ABSOLUTE)

file(GLOB PINGTONE_SOURCES CONFIGURE_DEPENDS
  ${PINGTONE_CPP_DIR}/audio/*.cpp
  ${PINGTONE_CPP_DIR}/icmp/*.cpp
  ${PINGTONE_CPP_DIR}/module/*.cpp
)
list(FILTER PINGTONE_SOURCES EXCLUDE REGEX "\\.test\\.cpp$")

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${PINGTONE_SOURCES})
target_include_directories(${CMAKE_PROJECT_NAME} PRIVATE ${PINGTONE_CPP_DIR})

# React Native sets -Werror. The Linux build checks these sources for warnings, and
# one that only the NDK's compiler or a 32-bit ABI reports must not stop the build.
target_compile_options(${CMAKE_PROJECT_NAME} PRIVATE -Wno-error)
