cmake_minimum_required(VERSION 3.16)
project(PingtoneEngine CXX)

add_subdirectory(../../cpp cpp)

add_executable(pingtone-engine main.cpp CommandHandler.cpp)
target_link_libraries(pingtone-engine PRIVATE pingtone-core)
