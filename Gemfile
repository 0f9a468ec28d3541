source 'https://rubygems.org'

# `npm run ios` runs CocoaPods through Bundler.
gem 'cocoapods', '~> 1.16'
# CocoaPods needs kconv, which Ruby 3.4 moved out of the standard library.
gem 'nkf'
