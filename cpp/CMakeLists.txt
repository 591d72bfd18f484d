# The portable libraries, for the preview and the tests. The phone projects list the sources themselves.
find_package(Threads REQUIRED)

file(GLOB CORE_SOURCES CONFIGURE_DEPENDS icmp/*.cpp audio/*.cpp)
list(FILTER CORE_SOURCES EXCLUDE REGEX "\\.test\\.cpp$")

add_library(pingtone-core STATIC ${CORE_SOURCES})
target_compile_features(pingtone-core PUBLIC cxx_std_20)
target_compile_options(pingtone-core PRIVATE -Wall -Wextra)
target_include_directories(pingtone-core PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_link_libraries(pingtone-core PUBLIC Threads::Threads)
