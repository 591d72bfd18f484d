# The part of the test support that needs no GoogleTest, and that the benchmark shares.
add_library(network-support STATIC IpPackets.cpp NetworkNamespace.cpp TunResponder.cpp)
target_include_directories(network-support PUBLIC ..)
target_link_libraries(network-support PUBLIC pingtone-core)
